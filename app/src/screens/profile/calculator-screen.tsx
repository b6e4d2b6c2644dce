import { weightKgSchema } from '@kitesurf/domain/rider';
import { parseDecimal } from '@kitesurf/domain/typed-number';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../api/me';
import { KiteChip } from '../../features/forecast/kite-chip';
import { KiteChart } from '../../features/profile/kite-chart';
import { useUpdateMe } from '../../features/profile/update-me';
import { describeIssue } from '../../forms/describe-issue';
import { acceptTypedNumber, toNumberText } from '../../forms/schemas';
import { formatNumber } from '../../i18n/format';
import { Button } from '../../ui/button';
import { Chip, ChipRow, toggleItem } from '../../ui/chips';
import { Field, Input } from '../../ui/input';
import { Card, Column, Panel, Row } from '../../ui/layout';
import { FormBody, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Notice } from '../../ui/tag';
import { Text } from '../../ui/text';

const KITE_SIZES = [3, 4, 5, 6, 7, 8, 9, 10, 10.5, 11, 12, 13, 13.5, 14, 15, 16, 17, 18, 19, 21];
const typedWeightSchema = acceptTypedNumber(weightKgSchema.nullable());

function Calculator(): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const update = useUpdateMe();
  const [weightText, setWeightText] = useState(toNumberText(me.weightKg));
  const [windText, setWindText] = useState('18');
  const { data: weightKg, error } = typedWeightSchema.safeParse(weightText);
  const windKn = parseDecimal(windText);
  return (
    <FormBody>
      <Row align="flex-start">
        <Column grows>
          <Field label={t('profile.weight')} error={error?.issues.map(describeIssue)[0]}>
            <Input
              label={t('profile.weight')}
              inputMode="decimal"
              value={weightText}
              onChangeText={setWeightText}
            />
          </Field>
        </Column>
        <Column grows>
          <Field
            label={t('profile.wind')}
            error={windKn === null ? t('validation.number') : undefined}
          >
            <Input
              label={t('profile.wind')}
              inputMode="decimal"
              value={windText}
              onChangeText={setWindText}
            />
          </Field>
        </Column>
      </Row>
      {typeof weightKg === 'number' ? (
        <Card>
          <Row wraps>
            <KiteChip rider={{ ...me, weightKg }} windKn={windKn} />
          </Row>
          <KiteChart weightKg={weightKg} />
          <Text variant="detail">{t('profile.calculatorHint')}</Text>
          {weightKg !== me.weightKg && (
            <Button label={t('profile.saveWeight')} onPress={() => update.mutate({ weightKg })} />
          )}
        </Card>
      ) : (
        <Notice kind="action" icon="info" text={t('forecast.kite.addWeight')} />
      )}
      <Panel
        title={t('profile.quiver')}
        subtitle={<Text variant="detail">{t('profile.quiverHint')}</Text>}
      >
        <ChipRow>
          {KITE_SIZES.map((size) => (
            <Chip
              key={size}
              role="checkbox"
              label={`${formatNumber(size)} m²`}
              isSelected={me.quiver.includes(size)}
              onPress={() => update.mutate({ quiver: toggleItem(me.quiver, size) })}
            />
          ))}
        </ChipRow>
      </Panel>
    </FormBody>
  );
}

export function CalculatorScreen(): ReactNode {
  const { t } = useTranslation();
  const { sport } = useMe();
  return (
    <Screen title={t('profile.calculator')}>
      {sport === 'kite' ? (
        <Calculator />
      ) : (
        <EmptyState
          icon="calculator"
          title={t('profile.kiteOnly')}
          hint={t('profile.kiteOnlyHint')}
        />
      )}
    </Screen>
  );
}
