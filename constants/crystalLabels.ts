import type * as Api from "@/api/generated";

// Each record lists its values in the order that users see them.

export const COLOUR_LABELS: Record<Api.Colour, string> = {
  red: "Red",
  orange: "Orange",
  yellow: "Yellow",
  green: "Green",
  blue: "Blue",
  purple: "Purple",
  pink: "Pink",
  brown: "Brown",
  black: "Black",
  white: "White",
  grey: "Grey",
  colourless: "Colourless",
  gold: "Gold",
  silver: "Silver",
  multicolour: "Multicolour",
};

export const CHAKRA_LABELS: Record<Api.Chakra, string> = {
  root: "Root",
  sacral: "Sacral",
  solar_plexus: "Solar plexus",
  heart: "Heart",
  throat: "Throat",
  third_eye: "Third eye",
  crown: "Crown",
};

export const INTENTION_LABELS: Record<Api.Intention, string> = {
  abundance: "Abundance",
  calm: "Calm",
  change: "Change",
  clarity: "Clarity",
  communication: "Communication",
  confidence: "Confidence",
  creativity: "Creativity",
  energy: "Energy",
  grounding: "Grounding",
  intuition: "Intuition",
  joy: "Joy",
  love: "Love",
  protection: "Protection",
  sleep: "Sleep",
};

export const ZODIAC_SIGN_LABELS: Record<Api.ZodiacSign, string> = {
  aries: "Aries",
  taurus: "Taurus",
  gemini: "Gemini",
  cancer: "Cancer",
  leo: "Leo",
  virgo: "Virgo",
  libra: "Libra",
  scorpio: "Scorpio",
  sagittarius: "Sagittarius",
  capricorn: "Capricorn",
  aquarius: "Aquarius",
  pisces: "Pisces",
};

export const STREAK_LABELS: Record<Api.Streak, string> = {
  white: "White or none",
  grey: "Grey",
  black: "Black",
  brown: "Brown",
  red: "Red",
  orange: "Orange",
  yellow: "Yellow",
  green: "Green",
  blue: "Blue",
  pink: "Pink",
  purple: "Purple",
  unknown: "Unknown",
};

export const LUSTRE_LABELS: Record<Api.Lustre, string> = {
  vitreous: "Glassy",
  metallic: "Metallic",
  pearly: "Pearly",
  silky: "Silky",
  waxy: "Waxy",
  resinous: "Resinous",
  greasy: "Greasy",
  adamantine: "Diamond-like",
  dull: "Dull",
};

export const TRANSPARENCY_LABELS: Record<Api.Transparency, string> = {
  transparent: "Transparent",
  translucent: "Translucent",
  opaque: "Opaque",
};

export const CRYSTAL_SYSTEM_LABELS: Record<Api.CrystalSystem, string> = {
  cubic: "Cubic",
  tetragonal: "Tetragonal",
  hexagonal: "Hexagonal",
  trigonal: "Trigonal",
  orthorhombic: "Orthorhombic",
  monoclinic: "Monoclinic",
  triclinic: "Triclinic",
  amorphous: "Amorphous",
  mixed: "Mixed",
};

export const MAGNETISM_LABELS: Record<Api.Magnetism, string> = {
  none: "Not magnetic",
  weak: "Weakly magnetic",
  strong: "Strongly magnetic",
};

export const WATER_RATING_LABELS: Record<Api.CareRating, string> = {
  safe: "Safe to wash",
  caution: "Quick rinse only",
  avoid: "Keep dry",
  unknown: "Effect of water unknown",
};

export const SUNLIGHT_RATING_LABELS: Record<Api.CareRating, string> = {
  safe: "Fine in sunlight",
  caution: "Limit sunlight",
  avoid: "Keep out of light",
  unknown: "Effect of light unknown",
};

export const TOXICITY_RATING_LABELS: Record<Api.ToxicityRating, string> = {
  safe: "Safe to handle",
  caution: "Handle with care",
  toxic: "Toxic",
  unknown: "Toxicity unknown",
};

export const ARTWORK_SHAPE_LABELS: Record<Api.ArtworkShape, string> = {
  cluster: "Cluster",
  point: "Point",
  column: "Column",
  blade: "Blade",
  cubes: "Cubes",
  tumbled: "Tumbled",
  slice: "Slice",
  geode: "Geode",
  botryoidal: "Botryoidal",
};

export const ARTWORK_PATTERN_LABELS: Record<Api.ArtworkPattern, string> = {
  plain: "Plain",
  cloudy: "Cloudy",
  striped: "Striped",
  speckled: "Speckled",
  veined: "Veined",
};
