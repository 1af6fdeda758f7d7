import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StepHeading } from '@/components/auth/StepHeading';
import { MenuRow, RowGroup, Screen, ScreenHeader } from '@/components/common';
import { CloseAccountButton } from '@/components/settings/CloseAccountButton';
import { ClosureBlockerNotice } from '@/components/settings/ClosureBlockerNotice';
import { useAccountClosure } from '@/hooks/settings/useAccountClosure';

export default function CloseAccountRoute(): ReactElement {
  const { t } = useTranslation();
  const { action, blocker } = useAccountClosure();

  return (
    <Screen
      header={<ScreenHeader title={t('settings.closeAccount.title')} />}
      footer={
        blocker ? <ClosureBlockerNotice {...blocker} /> : <CloseAccountButton action={action} />
      }
    >
      <StepHeading
        title={t('settings.closeAccount.heading')}
        description={t('settings.closeAccount.description')}
      />
      <RowGroup>
        <MenuRow
          icon={CreditCard}
          title={t('settings.closeAccount.cardTitle')}
          subtitle={t('settings.closeAccount.cardMessage')}
        />
        <MenuRow
          icon={Sunset}
          title={t('settings.closeAccount.payTitle')}
          subtitle={t('settings.closeAccount.payMessage')}
        />
        <MenuRow
          icon={FileText}
          title={t('settings.closeAccount.historyTitle')}
          subtitle={t('settings.closeAccount.historyMessage')}
          onPress={() => router.push('/statements')}
        />
      </RowGroup>
    </Screen>
  );
}
