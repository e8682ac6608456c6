import type { Practice, VendorKind, Verification } from "@/api/generated";

export const PRACTICES: readonly Practice[] = [
  "ethical_sourcing",
  "sustainability",
  "transparency",
];

export const PRACTICE_LABELS: Record<Practice, string> = {
  ethical_sourcing: "Ethical sourcing",
  sustainability: "Sustainability",
  transparency: "Transparency",
};

export const PRACTICE_DESCRIPTIONS: Record<Practice, string> = {
  ethical_sourcing: "Fair pay and safe work",
  sustainability: "Care for land, water and climate",
  transparency: "Openness about origins",
};

export const PRACTICE_ICONS = {
  ethical_sourcing: "hand-left",
  sustainability: "leaf",
  transparency: "eye",
} as const satisfies Record<Practice, string>;

export const VERIFICATION_LABELS: Record<Verification, string> = {
  self_declared: "Self-declared",
  independently_checked: "Independently checked",
};

export const VENDOR_KIND_LABELS: Record<VendorKind, string> = {
  shop: "Shop",
  mine: "Mine",
  creator: "Creator",
};
