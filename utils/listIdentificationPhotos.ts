import type { Identification, Photo } from "@/api/generated";

/** The photos that a result is based on, without any that have since been deleted. */
export function listIdentificationPhotos(identification: Identification): Photo[] {
  return [identification, ...identification.angles]
    .filter(({ status }) => status === "done")
    .flatMap(({ photo }) => photo ?? []);
}
