import { FakeServer } from "./FakeServer";
import { FakeTable } from "./FakeTable";
import { buildUser, createAccountRoutes } from "./accounts";
import { buildSubscription, createBillingRoutes } from "./billing";
import { buildCategory, buildItem, createCategoryRoutes, createItemRoutes } from "./collection";
import { buildCrystal, createCrystalRoutes } from "./crystals";
import { buildPhoto, createPhotoRoutes } from "./photos";

/** The in-memory stand-in for the API. Tests arrange its tables and pass its `fetch` to the app. */
export class FakeApi extends FakeServer {
  readonly user = buildUser();
  readonly subscriptions = new FakeTable(buildSubscription);
  readonly photos = new FakeTable(buildPhoto);
  readonly crystals = new FakeTable(buildCrystal);
  readonly categories = new FakeTable(buildCategory);
  readonly items = new FakeTable(buildItem);

  protected readonly routes = [
    ...createAccountRoutes(this),
    ...createBillingRoutes(this),
    ...createCategoryRoutes(this),
    ...createCrystalRoutes(this),
    ...createItemRoutes(this),
    ...createPhotoRoutes(this),
  ];
}
