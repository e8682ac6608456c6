import { FakeServer } from "./FakeServer";
import { FakeTable } from "./FakeTable";
import { buildUser, createAccountRoutes } from "./accounts";
import { buildCrystal, createCrystalRoutes } from "./crystals";
import { buildPhoto, createPhotoRoutes } from "./photos";

/** The in-memory stand-in for the API. Tests arrange its tables and pass its `fetch` to the app. */
export class FakeApi extends FakeServer {
  readonly user = buildUser();
  readonly photos = new FakeTable(buildPhoto);
  readonly crystals = new FakeTable(buildCrystal);

  protected readonly routes = [
    ...createAccountRoutes(this),
    ...createCrystalRoutes(this),
    ...createPhotoRoutes(this),
  ];
}
