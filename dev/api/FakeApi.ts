import { FakeServer } from "./FakeServer";
import { FakeTable } from "./FakeTable";
import { buildUser, createAccountRoutes } from "./accounts";
import { buildArticle, createArticleRoutes } from "./articles";
import { buildSubscription, createBillingRoutes } from "./billing";
import { buildImportReport, createCatalogueRoutes } from "./catalogue";
import { buildCategory, buildItem, createCategoryRoutes, createItemRoutes } from "./collection";
import { buildAuthor, buildPost, createCommunityRoutes } from "./community";
import { buildCrystal, createCrystalRoutes } from "./crystals";
import { buildListing, createDirectoryRoutes } from "./directory";
import { buildReferencePhoto, buildStatistics, createEditingRoutes } from "./editing";
import { buildHoroscope, createHoroscopeRoutes } from "./horoscopes";
import { buildIdentification, createIdentificationRoutes } from "./identifications";
import { buildPhoto, createPhotoRoutes } from "./photos";
import { buildVendor, createVendorRoutes } from "./vendors";

/** The in-memory stand-in for the API. Tests arrange its tables and pass its `fetch` to the app. */
export class FakeApi extends FakeServer {
  readonly user = buildUser();
  readonly subscriptions = new FakeTable(buildSubscription);
  readonly photos = new FakeTable(buildPhoto);
  readonly crystals = new FakeTable(buildCrystal);
  readonly identifications = new FakeTable(buildIdentification);
  readonly categories = new FakeTable(buildCategory);
  readonly items = new FakeTable(buildItem);
  importReport = buildImportReport();
  readonly posts = new FakeTable(buildPost);
  readonly blockedAuthors = new FakeTable(buildAuthor);
  readonly suspendedAuthors = new FakeTable(buildAuthor);
  readonly listings = new FakeTable(buildListing);
  readonly vendors = new FakeTable(buildVendor);
  readonly articles = new FakeTable(buildArticle);
  readonly horoscopes = new FakeTable(buildHoroscope);
  readonly referencePhotos = new FakeTable(buildReferencePhoto);
  readonly statistics = buildStatistics();

  protected readonly routes = [
    ...createAccountRoutes(this),
    ...createArticleRoutes(this),
    ...createBillingRoutes(this),
    ...createCatalogueRoutes(this),
    ...createCategoryRoutes(this),
    ...createCommunityRoutes(this),
    ...createCrystalRoutes(this),
    ...createDirectoryRoutes(this),
    ...createEditingRoutes(this),
    ...createHoroscopeRoutes(this),
    ...createIdentificationRoutes(this),
    ...createItemRoutes(this),
    ...createPhotoRoutes(this),
    ...createVendorRoutes(this),
  ];
}
