import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import type { DraftControls } from './use-draft-form';

export function DraftNotice({ form }: { form: DraftControls }): ReactNode {
  const { t } = useTranslation();
  if (!form.hasRestoredDraft) return null;
  return (
    <Row>
      <Text tone="muted" grows>
        {t('common.draftRestored')}
      </Text>
      <Button variant="link" label={t('common.discard')} onPress={form.discardDraft} />
    </Row>
  );
}
