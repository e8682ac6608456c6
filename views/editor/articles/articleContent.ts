import type { Control } from "react-hook-form";
import { z } from "zod";

import type { ContentType, SaveContext } from "../saveFlow/ContentType";

import { calculatePublishedAt } from "./calculatePublishedAt";

import type { Article, ArticleRequest } from "@/api/generated";
import { zArticleRequest } from "@/api/generated/zod.gen";
import { articleResource } from "@/hooks/articles";
import { toCalendarDate } from "@/utils/dates";
import type { AnyPhoto } from "@/utils/photos";

const schema = zArticleRequest
  .omit({ id: true, updatedAt: true, coverPhotoId: true, publishedAt: true })
  .required()
  .extend({ coverPhotos: z.array(z.custom<AnyPhoto>()), publishedOn: z.iso.date() });

type Values = z.infer<typeof schema>;
export type ArticleControl = Control<Values>;

export const LABELS = {
  title: "Title",
  kind: "Kind",
  body: "Text",
  coverPhotos: "Cover photo",
  coverCrystalId: "Related crystal",
  sourceOrg: "Source organisation",
  sourceUrl: "Source link",
  publishedOn: "Publication date",
};

function buildValues(article: Article | null): Values {
  if (!article) {
    return {
      title: "",
      kind: "news",
      body: "",
      coverPhotos: [],
      coverCrystalId: null,
      sourceOrg: "",
      sourceUrl: "",
      publishedOn: toCalendarDate(new Date()),
    };
  }
  return {
    ...article,
    coverPhotos: article.coverPhoto ? [article.coverPhoto] : [],
    publishedOn: toCalendarDate(new Date(article.publishedAt)),
  };
}

async function buildBody(
  { coverPhotos: [coverPhoto], publishedOn, ...fields }: Values,
  { baseRow, uploadPhoto }: SaveContext<Article>,
): Promise<ArticleRequest> {
  return {
    ...fields,
    publishedAt: calculatePublishedAt(publishedOn, baseRow?.publishedAt, new Date()),
    coverPhotoId: coverPhoto ? await uploadPhoto(coverPhoto) : null,
  };
}

export const ARTICLE_CONTENT: ContentType<Article, Values, Values, ArticleRequest> = {
  noun: "article",
  deletionMessage: "Its cover photo is deleted too. To hide it instead, give it a future date.",
  resource: articleResource,
  schema,
  fieldLabels: LABELS,
  formFieldNames: { coverPhotoId: "coverPhotos", publishedAt: "publishedOn" },
  hasPhotos: ({ coverPhoto }) => coverPhoto !== null,
  buildValues,
  buildBody,
};
