import type { ForecastSourceName } from '@kitesurf/domain/forecast';
import { computeRecentBias, type ForecastBias } from '@kitesurf/domain/forecast-bias';
import { isReportRecent } from '@kitesurf/domain/condition-report';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '../../api/client';
import { formatAge, joinDetails } from '../../i18n/format';
import { Button } from '../../ui/button';
import { Column, Panel } from '../../ui/layout';
import { openSheet } from '../../ui/sheet';
import { Notice } from '../../ui/tag';
import { Text } from '../../ui/text';
import { useNow } from '../../ui/use-now';
import { WindCell } from '../forecast/wind-marks';
import { RiderRow } from '../riders/rider-row';
import { FlagButton } from '../safety/flag-sheet';
import { ReportForm } from './report-form';

const PREVIEW_COUNT = 4;

export function ReportRow({ report }: { report: Schema<'ConditionReport'> }): ReactNode {
  const { t } = useTranslation();
  const { id, author, windKn, water, crowd, note, createdAt } = report;
  return (
    <Column gap={4}>
      <RiderRow
        rider={author}
        detail={joinDetails(
          t(`reports.waterStates.${water}`),
          t(`reports.crowdLevels.${crowd}`),
          formatAge(createdAt, useNow()),
        )}
        trailing={windKn !== null && <WindCell showsUnit speedKn={windKn} />}
        actions={<FlagButton targetType="conditionReport" targetId={id} author={author} />}
      />
      {note ? (
        <Text variant="detail" tone="ink">
          {note}
        </Text>
      ) : null}
    </Column>
  );
}

function BiasNotice({
  period,
  bias,
}: {
  period: 'recent' | 'usual';
  bias: ForecastBias;
}): ReactNode {
  const { t } = useTranslation();
  const { differenceKn, reportCount } = bias;
  const direction = differenceKn > 0 ? 'more' : 'less';
  const summary = t(`reports.${period}.${differenceKn === 0 ? 'same' : direction}`, {
    knots: Math.abs(differenceKn),
  });
  return <Notice text={joinDetails(summary, t('reports.count', { count: reportCount }))} />;
}

interface ReportsPanelProps {
  page: Schema<'SpotPage'>;
  forecastSource: ForecastSourceName | undefined;
  usualBias: ForecastBias | null | undefined;
}

export function ReportsPanel({ page, forecastSource, usualBias }: ReportsPanelProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const spotId = page.spot.id;
  // A cached page can hold reports that have since become too old.
  const reports = page.conditionReports.filter((report) => isReportRecent(report, now));
  const recentBias = forecastSource && computeRecentBias(reports, forecastSource);
  return (
    <Panel
      title={t('reports.title')}
      accessory={<Text variant="detail">{t('reports.period')}</Text>}
    >
      {recentBias && <BiasNotice period="recent" bias={recentBias} />}
      {usualBias && <BiasNotice period="usual" bias={usualBias} />}
      {reports.slice(0, PREVIEW_COUNT).map((report) => (
        <ReportRow key={report.id} report={report} />
      ))}
      {reports.length === 0 && <Text tone="muted">{t('reports.empty')}</Text>}
      {reports.length > PREVIEW_COUNT && (
        <Button
          variant="link"
          label={t('common.seeAll')}
          onPress={() => router.push(`/spots/${spotId}/reports`)}
        />
      )}
      <Button
        variant="secondary"
        label={t('reports.add')}
        onPress={() =>
          openSheet({ title: t('reports.add'), content: <ReportForm spotId={spotId} /> })
        }
      />
    </Panel>
  );
}
