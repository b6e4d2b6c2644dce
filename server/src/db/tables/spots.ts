import type { City } from '@kitesurf/domain/city';
import type { NewConditionReport } from '@kitesurf/domain/condition-report';
import type { ForecastSourceName, WindSeries } from '@kitesurf/domain/forecast';
import type { Point } from '@kitesurf/domain/geo';
import type { NewPlace } from '@kitesurf/domain/place';
import type { ApprovalStatus, Spot } from '@kitesurf/domain/spot';
import type { Station } from '@neaps/tide-predictor';
import type { Generated, GeneratedAlways } from 'kysely';

interface SearchColumns {
  position: GeneratedAlways<string>;
  searchText: GeneratedAlways<string>;
}

interface SubmissionColumns {
  status: ApprovalStatus;
  createdBy: string | null;
  createdAt: Date;
}

interface SpotPostColumns {
  spotId: string;
  authorId: string;
  hidden: Generated<boolean>;
  createdAt: Date;
}

export interface SpotTables {
  cities: Omit<City, 'id'> & SearchColumns & { id: GeneratedAlways<number> };
  tideStations: Point & { id: string; station: Station; position: GeneratedAlways<string> };
  forecastCache: {
    cell: string;
    series: WindSeries | null;
    refreshAt: Date;
    isRefreshing: boolean;
  };
  spots: Spot & SubmissionColumns & SearchColumns;
  places: NewPlace & SubmissionColumns & SearchColumns & { cityId: number };
  spotFollows: { spotId: string; riderId: string; muted: boolean };
  spotCorrections: SubmissionColumns & { id: string; spotId: string; text: string };
  spotAccounts: SpotPostColumns & { id: Generated<string>; text: string; updatedAt: Date };
  conditionReports: NewConditionReport &
    SpotPostColumns & { forecastKn: number | null; forecastSource: ForecastSourceName | null };
  checkIns: { riderId: string; spotId: string; checkedInAt: Date };
}
