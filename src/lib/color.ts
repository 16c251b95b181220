const CHANNEL_OFFSETS = [1, 3, 5];

const readChannel = (hex: string, offset: number): number =>
  Number.parseInt(hex.slice(offset, offset + 2), 16);

/** Returns the opaque color of `foreground` at `opacity` over `background`. Both are `#rrggbb`. */
export const blendColors = (foreground: string, background: string, opacity: number): string => {
  const channels = CHANNEL_OFFSETS.map((offset) =>
    Math.round(
      readChannel(foreground, offset) * opacity + readChannel(background, offset) * (1 - opacity),
    ),
  );
  return `rgb(${channels.join(", ")})`;
};
