import type { ReactNode } from "react";

import { CategoryRow } from "./CategoryRow";
import { NewCategoryForm } from "./NewCategoryForm";

import { EmptyState } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { OfflineBanner } from "@/components/OfflineBanner";
import { QueryView } from "@/components/QueryView";
import { RowGroup } from "@/components/RowGroup";
import { Screen } from "@/components/Screen";
import { ScreenBody } from "@/components/ScreenBody";
import { StackHeader } from "@/components/StackHeader";
import { useCategories } from "@/hooks/categories";
import { useItems } from "@/hooks/items";

export function CategoriesScreen(): ReactNode {
  const categoriesQuery = useCategories();
  const items = useItems().data ?? [];

  return (
    <Screen>
      <StackHeader title="Categories" />
      <QueryView query={categoriesQuery}>
        {(categories) => (
          <ScreenBody>
            <OfflineBanner detail="Editing is paused." />
            <NewCategoryForm />
            {categories.length === 0 ? (
              <EmptyState
                specimen="fluorite"
                title="No categories yet"
                message="Group your stones your own way: by family, by room or by mood."
              />
            ) : (
              <>
                <RowGroup paddingHorizontal={0}>
                  {categories.map((category) => (
                    <CategoryRow
                      key={category.id}
                      category={category}
                      itemCount={items.filter((item) => item.categoryId === category.id).length}
                    />
                  ))}
                </RowGroup>
                <Notice message="Deleting a category keeps its stones." />
              </>
            )}
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}
