import type { Control } from "react-hook-form";
import type { z } from "zod";

import type { ContentType } from "../saveFlow/ContentType";

import type { Vendor, VendorRequest } from "@/api/generated";
import { zVendorRequest } from "@/api/generated/zod.gen";
import { vendorResource } from "@/hooks/vendors";

const schema = zVendorRequest.omit({ id: true, updatedAt: true }).required();

type Values = z.infer<typeof schema>;
export type VendorControl = Control<Values>;

export const LABELS = {
  name: "Name",
  kind: "Kind",
  summary: "Summary",
  description: "Description",
  websiteUrl: "Website",
  claims: "Badges",
  crystalIds: "Crystals they sell",
};

export const VENDOR_CONTENT: ContentType<Vendor, Values, Values, VendorRequest> = {
  noun: "vendor",
  deletionMessage: "Its badges and their evidence are deleted too.",
  resource: vendorResource,
  schema,
  fieldLabels: LABELS,
  buildValues: (vendor) =>
    vendor ?? {
      name: "",
      kind: "shop",
      summary: "",
      description: "",
      websiteUrl: "",
      claims: [],
      crystalIds: [],
    },
  buildBody: (output) => output,
};
