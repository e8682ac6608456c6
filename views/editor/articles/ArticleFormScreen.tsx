import type { ReactNode } from "react";

import { ChipsField } from "../fields/ChipsField";
import { FieldCard } from "../fields/FieldCard";
import { UrlField } from "../fields/UrlField";
import { ContentFormScreen } from "../saveFlow/ContentFormScreen";

import { BodyField } from "./BodyField";
import { ARTICLE_CONTENT, LABELS } from "./articleContent";

import { getArticle } from "@/api/generated";
import { ARTICLE_KIND_LABELS } from "@/components/articles/articleLabels";
import { DateField } from "@/components/form/DateField";
import { PhotosField } from "@/components/form/PhotosField";
import { SelectField } from "@/components/form/SelectField";
import { TextField } from "@/components/form/TextField";
import type { ScreenProps } from "@/constants/routes";
import { useCrystalOptions } from "@/hooks/useCrystalOptions";

export function ArticleFormScreen({ route }: ScreenProps<"EditorArticleForm">): ReactNode {
  const { articleId: id } = route.params;
  const crystalOptions = useCrystalOptions();

  return (
    <ContentFormScreen
      title={id ? "Edit article" : "New article"}
      contentType={ARTICLE_CONTENT}
      fetchRow={async () => (id ? (await getArticle({ path: { id } })).data : null)}
    >
      {(control) => (
        <>
          <FieldCard>
            <TextField
              control={control}
              name="title"
              label={LABELS.title}
              placeholder="The headline that readers see"
              multiline
              submitBehavior="blurAndSubmit"
            />
            <ChipsField
              control={control}
              name="kind"
              label={LABELS.kind}
              hint="Tips take turns as the tip of the day."
              optionLabels={ARTICLE_KIND_LABELS}
            />
          </FieldCard>
          <BodyField control={control} />
          <FieldCard>
            <PhotosField
              control={control}
              name="coverPhotos"
              label={LABELS.coverPhotos}
              maxCount={1}
            />
            <SelectField
              {...crystalOptions}
              control={control}
              name="coverCrystalId"
              label={LABELS.coverCrystalId}
              hint="Its picture is the cover when there's no photo."
              isNullable
            />
          </FieldCard>
          <FieldCard>
            <TextField control={control} name="sourceOrg" label={LABELS.sourceOrg} />
            <UrlField
              control={control}
              name="sourceUrl"
              label={LABELS.sourceUrl}
              hint="An industry article needs both."
            />
          </FieldCard>
          <FieldCard>
            <DateField
              control={control}
              name="publishedOn"
              label={LABELS.publishedOn}
              hint="A future date keeps it hidden until that day."
            />
          </FieldCard>
        </>
      )}
    </ContentFormScreen>
  );
}
