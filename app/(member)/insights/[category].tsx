import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { CategoryScreen } from '@/components/insights/CategoryScreen';
import { useCategoryRouteParams } from '@/hooks/insights/useCategoryRouteParams';

export default function InsightCategoryRoute(): ReactElement {
  const params = useCategoryRouteParams();
  return params ? <CategoryScreen {...params} /> : <Redirect href="/insights" />;
}
