@import "tailwindcss";
@import "uniwind";

@theme {
  /* One family per weight: Android uses the system font when a loaded font is given a weight. */
  --font-serif: "Fraunces_400Regular";
  --font-sans: "Inter_400Regular";
  --font-sans-medium: "Inter_500Medium";
  --font-sans-semibold: "Inter_600SemiBold";

  --text-2xs: 11px;
  --text-2xs--line-height: 14px;
  --text-xs: 13px;
  --text-xs--line-height: 18px;
  --text-sm: 14px;
  --text-sm--line-height: 18px;
  --text-base: 15px;
  --text-base--line-height: 21px;
  --text-lg: 16px;
  --text-lg--line-height: 22px;
  --text-xl: 18px;
  --text-xl--line-height: 24px;
  --text-2xl: 21px;
  --text-2xl--line-height: 28px;
  --text-3xl: 24px;
  --text-3xl--line-height: 30px;
  --text-4xl: 34px;
  --text-4xl--line-height: 42px;
  /* Has no line height, which misaligns the text of a single-line input on iOS. */
  --text-input: 16px;

  --radius-lg: 12px;
  --radius-xl: 14px;
  --radius-2xl: 18px;
  --radius-3xl: 24px;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #ffffff;
      --color-foreground: #0a0a0a;
      --color-card: #ffffff;
      --color-raised: #ffffff;
      --color-muted: #f5f5f5;
      --color-muted-foreground: #6b6b6b;
      --color-border: #e5e5e5;
      --color-primary: #171717;
      --color-primary-foreground: #fafafa;
      --color-icon-inactive: #8f8f8f;
      --color-rating: #c4820e;
      --color-favorite: #d9365a;
      --color-destructive: #d92020;
    }

    @variant dark {
      --color-background: #0a0a0a;
      --color-foreground: #fafafa;
      --color-card: #141414;
      --color-raised: #3a3a3a;
      --color-muted: #212121;
      --color-muted-foreground: #a1a1a1;
      --color-border: #292929;
      --color-primary: #ededed;
      --color-primary-foreground: #171717;
      --color-icon-inactive: #737373;
      --color-rating: #efb94b;
      --color-favorite: #f2708b;
      --color-destructive: #ff6467;
    }
  }
}
