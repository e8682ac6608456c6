import type { Control } from "react-hook-form";
import { z } from "zod";

import type { ContentType } from "../saveFlow/ContentType";

import { formatCoordinates, parseCoordinates } from "./coordinatesText";

import type { DirectoryListing, DirectoryListingRequest } from "@/api/generated";
import { zDirectoryListingRequest } from "@/api/generated/zod.gen";
import { listingResource } from "@/hooks/listings";
import type { Coordinates } from "@/utils/coordinates";

// One message for the whole text, which has no input for an error at `lat` or `lng` alone.
const coordinatesSchema = z.custom<Coordinates>(
  (value) => zDirectoryListingRequest.pick({ lat: true, lng: true }).safeParse(value).success,
  "Enter a latitude and a longitude, like 42.5195, -70.8967.",
);

const schema = zDirectoryListingRequest
  .omit({ id: true, updatedAt: true, lat: true, lng: true })
  .required()
  .extend({ coordinates: z.string().transform(parseCoordinates).pipe(coordinatesSchema) });

type Values = z.input<typeof schema>;
type Output = z.output<typeof schema>;
export type ListingControl = Control<Values, unknown, Output>;

export const LABELS = {
  name: "Name",
  type: "Type",
  description: "Description",
  addressText: "Address",
  coordinates: "Coordinates",
  hours: "Opening hours",
  websiteUrl: "Website",
  active: "Active",
};

const EMPTY_VALUES: Values = {
  name: "",
  type: "shop",
  description: "",
  addressText: "",
  coordinates: "",
  hours: "",
  websiteUrl: "",
  active: true,
};

export const LISTING_CONTENT: ContentType<
  DirectoryListing,
  Values,
  Output,
  DirectoryListingRequest
> = {
  noun: "listing",
  deletionMessage: "To hide it for a while instead, switch off Active.",
  resource: listingResource,
  schema,
  fieldLabels: LABELS,
  formFieldNames: { lat: "coordinates", lng: "coordinates" },
  buildValues: (listing) =>
    listing ? { ...listing, coordinates: formatCoordinates(listing) } : EMPTY_VALUES,
  buildBody: ({ coordinates, ...fields }) => ({ ...fields, ...coordinates }),
};
