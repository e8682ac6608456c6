import type { Observation, PhysicalTest } from "@/api/generated";

export const QUESTION_WORDING: Record<
  PhysicalTest,
  { topic: string; prompt: string; instruction: string }
> = {
  transparency: {
    topic: "Light",
    prompt: "Does light pass through?",
    instruction: "Hold it up to a window, or over your phone's torch.",
  },
  lustre: {
    topic: "Shine",
    prompt: "How does it shine?",
    instruction: "Tilt a clean, dry side under a light.",
  },
  heft: {
    topic: "Weight",
    prompt: "How heavy does it feel?",
    instruction: "Compare it with a pebble or a piece of glass of the same size.",
  },
  magnet: {
    topic: "Magnet",
    prompt: "Does a magnet pull it?",
    instruction: "Bring a fridge magnet close, slowly.",
  },
  scratch: {
    topic: "Scratch",
    prompt: "What scratches it?",
    instruction: "Try a hidden spot with your fingernail first, then with a steel nail.",
  },
  streak: {
    topic: "Streak",
    prompt: "What colour is its streak?",
    instruction: "Draw it once across the unglazed base of a mug.",
  },
};

export const OBSERVATION_WORDING: Record<Observation, { label: string; description: string }> = {
  transparent: { label: "See-through", description: "You can make out shapes behind it" },
  translucent: { label: "It glows", description: "Light gets in, but shapes don't" },
  opaque: { label: "No light at all", description: "Even the edges stay dark" },
  glassy: { label: "Glassy", description: "Sharp, bright reflections" },
  metallic: { label: "Metallic", description: "Like polished brass or steel" },
  pearly: { label: "Pearly or silky", description: "A soft sheen that moves" },
  waxy: { label: "Waxy", description: "Like a candle, soap or resin" },
  dull: { label: "Dull", description: "Like chalk or dry clay" },
  light: { label: "Lighter", description: "Less than you'd expect" },
  average_weight: { label: "About the same", description: "Like most stones" },
  heavy: { label: "Much heavier", description: "It surprises your hand" },
  magnetic: { label: "It pulls", description: "Even a faint tug counts" },
  not_magnetic: { label: "No pull", description: "Nothing moves" },
  scratched_by_fingernail: { label: "A fingernail", description: "It's very soft" },
  scratched_by_steel: { label: "Only steel", description: "A fingernail leaves no mark" },
  harder_than_steel: { label: "Neither", description: "Steel slides off, and it scratches glass" },
  white_streak: { label: "White or none", description: "Or it scratches the mug" },
  dark_streak: { label: "Grey or black", description: "Like a pencil line" },
  red_streak: { label: "Red or brown", description: "Rusty, pink or purplish" },
  yellow_streak: { label: "Yellow or orange", description: "Like mustard or ochre" },
  green_or_blue_streak: { label: "Green or blue", description: "Often paler than the stone" },
  not_sure: { label: "Not sure", description: "Skip this one" },
};
