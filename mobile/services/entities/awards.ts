import type { AwardOverview, OverviewExportRequest, Period } from '@tender/models';

import { source } from '@/services/core/calls';

export const awardCalls = {
  overview: (period: Period) => source<AwardOverview>('/awards/overview', period),
  workbook: (request: OverviewExportRequest) => source<string>('/awards/export', request),
};
