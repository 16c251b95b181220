/** The paths of one bottle drawing, in a 100 × 120 view box. */
interface BottleShape {
  glass: string;
  liquid: string;
  glassHighlight: string;
  collar: Rectangle;
  cap: string;
  capHighlight: string;
  label?: Rectangle;
}

interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type BottleShapeName =
  | "square"
  | "round"
  | "cylinder"
  | "octagon"
  | "dome"
  | "decant"
  | "sample";

export const BOTTLE_SHAPES: Record<BottleShapeName, BottleShape> = {
  square: {
    glass: "M25 42H75Q82 42 82 49V107Q82 114 75 114H25Q18 114 18 107V49Q18 42 25 42Z",
    liquid: "M23 53H77V101Q77 105 73 105Q50 108 27 105Q23 105 23 101Z",
    glassHighlight: "M27.5 59V98",
    collar: { x: 42, y: 33, width: 16, height: 9 },
    cap: "M37 12H63Q66 12 66 15V30Q66 33 63 33H37Q34 33 34 30V15Q34 12 37 12Z",
    capHighlight: "M38.5 16V29",
    label: { x: 36, y: 67, width: 28, height: 22 },
  },
  round: {
    glass:
      "M50 42C72 42 87 57 87 77C87 93 78 106 67 113Q65 114 63 114H37Q35 114 33 113C22 106 13 93 13 77C13 57 28 42 50 42Z",
    liquid:
      "M24 59H76C80 64 82 70 82 77C82 90 75 100 65 106H35C25 100 18 90 18 77C18 70 20 64 24 59Z",
    glassHighlight: "M26 66Q20 79 28 92",
    collar: { x: 43, y: 33, width: 14, height: 10 },
    cap: "M50 9A12.5 12.5 0 1 1 49.99 9Z",
    capHighlight: "M42.5 20Q43.5 15 48 13.8",
    label: { x: 37, y: 69, width: 26, height: 22 },
  },
  cylinder: {
    glass: "M40 38H60Q74 38 74 52V109Q74 114 69 114H31Q26 114 26 109V52Q26 38 40 38Z",
    liquid: "M30 52H70V103Q70 106 67 106H33Q30 106 30 103Z",
    glassHighlight: "M33.5 57V100",
    collar: { x: 41, y: 31, width: 18, height: 7 },
    cap: "M40 5H60Q62 5 62 7V31H38V7Q38 5 40 5Z",
    capHighlight: "M42 9V27",
    label: { x: 38, y: 66, width: 24, height: 26 },
  },
  octagon: {
    glass: "M32 44H68L85 60V100L73 114H27L15 100V60Z",
    liquid: "M26 56H74L80 62V97L71 106H29L20 97V62Z",
    glassHighlight: "M25 65V94",
    collar: { x: 43, y: 35, width: 14, height: 9 },
    cap: "M36 15H64L70 21V29L64 35H36L30 29V21Z",
    capHighlight: "M35 22.5V27.5",
    label: { x: 36, y: 70, width: 28, height: 21 },
  },
  dome: {
    glass: "M44 46H56Q81 46 81 68V105Q81 114 72 114H28Q19 114 19 105V68Q19 46 44 46Z",
    liquid:
      "M25 60H75Q76.5 63.5 76.5 68V101Q76.5 106 71 106H29Q23.5 106 23.5 101V68Q23.5 63.5 25 60Z",
    glassHighlight: "M28 67V99",
    collar: { x: 42, y: 40, width: 16, height: 6 },
    cap: "M50 17Q68 17 68 37Q68 40 65 40H35Q32 40 32 37Q32 17 50 17Z",
    capHighlight: "M37.5 34Q38 25 45 22.5",
    label: { x: 36, y: 71, width: 28, height: 23 },
  },
  decant: {
    glass: "M37 44H63V109Q63 114 58 114H42Q37 114 37 109Z",
    liquid: "M40 56H60V106Q60 109 57 109H43Q40 109 40 106Z",
    glassHighlight: "M43.5 61V69M43.5 96V104",
    collar: { x: 37, y: 35, width: 26, height: 9 },
    cap: "M40 14H60Q63 14 63 17V35H37V17Q37 14 40 14Z",
    capHighlight: "M41.5 18V31",
    label: { x: 40, y: 73, width: 20, height: 19 },
  },
  sample: {
    glass: "M41 52H59V105Q59 114 50 114Q41 114 41 105Z",
    liquid: "M43.5 68H56.5V104Q56.5 111 50 111Q43.5 111 43.5 104Z",
    glassHighlight: "M46.5 73V102",
    collar: { x: 40, y: 47, width: 20, height: 5 },
    cap: "M45 34H55Q57 34 57 36V47H43V36Q43 34 45 34Z",
    capHighlight: "M46 37.5V44",
  },
};
