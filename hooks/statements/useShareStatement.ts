import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Statement } from '@/domain/statements/statement';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useGateways } from '@/hooks/common/useGateways';
import { useToast } from '@/hooks/common/useToast';
import { renderStatementHtml } from '@/services/statements/statementHtml';
import { useEntryTitle } from './useEntryTitle';

interface StatementSharing {
  shareStatement: () => void;
  isPending: boolean;
}

export function useShareStatement(statement: Statement, issuedAt: Date): StatementSharing {
  const { t } = useTranslation();
  const toast = useToast();
  const { language } = useFormatters();
  const { config, fileSharing } = useGateways();
  const getEntryTitle = useEntryTitle();
  const context = { t, language, support: config.support, issuedAt, getEntryTitle };

  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      fileSharing.sharePdf({
        fileName: t('statements.pdf.fileName', { month: statement.month }),
        html: renderStatementHtml(statement, context),
      }),
    onError: () => toast.error(t('common.shareFailed')),
  });
  return { shareStatement: mutate, isPending };
}
