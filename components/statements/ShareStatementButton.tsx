import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';
import type { Statement } from '@/domain/statements/statement';
import { useShareStatement } from '@/hooks/statements/useShareStatement';

interface ShareStatementButtonProps {
  statement: Statement;
  issuedAt: Date;
}

export function ShareStatementButton({
  statement,
  issuedAt,
}: ShareStatementButtonProps): ReactElement {
  const { t } = useTranslation();
  const { shareStatement, isPending } = useShareStatement(statement, issuedAt);

  return (
    <Button
      label={t('statements.share')}
      icon={Share}
      onPress={shareStatement}
      isPending={isPending}
    />
  );
}
