import { useState } from 'react';

import { QueryContent } from '../../components/feedback/QueryContent';
import { FormScroll } from '../../components/layout/FormScroll';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { CategoryNameSheet } from '../../components/scores/CategoryNameSheet';
import { CATEGORY_KINDS } from '../../constants/categoryKinds';
import { useCountedCategories } from '../../hooks/useCategories';
import { CategoryRow } from './CategoryRow';

export function CategoriesScreen({ navigation }) {
  const categoryQuery = useCountedCategories();
  const [nameRequest, setNameRequest] = useState(null);

  function renderGroup(categoryKind, categories) {
    return (
      <RowGroup key={categoryKind.kind} title={categoryKind.label}>
        {categories
          .filter((category) => category.kind === categoryKind.kind)
          .map((category) => (
            <CategoryRow
              key={category.id}
              category={category}
              icon={categoryKind.icon}
              onRename={() => setNameRequest({ categoryKind, category })}
            />
          ))}
        <ListRow
          icon="add"
          label={`New ${categoryKind.noun}`}
          onPress={() => setNameRequest({ categoryKind })}
        />
      </RowGroup>
    );
  }

  return (
    <ScreenLayout edges={['top']}>
      <ScreenHeader title="Categories" isCentered onBack={navigation.goBack} />
      <QueryContent query={categoryQuery}>
        {(categories) => (
          <FormScroll>
            {CATEGORY_KINDS.map((categoryKind) => renderGroup(categoryKind, categories))}
          </FormScroll>
        )}
      </QueryContent>
      {nameRequest && <CategoryNameSheet {...nameRequest} onClose={() => setNameRequest(null)} />}
    </ScreenLayout>
  );
}
