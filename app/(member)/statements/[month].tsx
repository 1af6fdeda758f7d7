import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MonthStatement } from '@/components/statements/MonthStatement';
import { statementContracts } from '@/domain/statements/api';

export default function StatementRoute(): ReactElement {
  const request = statementContracts.getStatement.request.safeParse(useLocalSearchParams()).data;
  return request ? <MonthStatement month={request.month} /> : <Redirect href="/statements" />;
}
