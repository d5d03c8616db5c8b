import {z} from 'zod';

/** All that is ever counted. Strict, so that nothing can ride along with a name. */
export const usageEventSchema = z.strictObject({
  name: z.enum([
    'sheet_opened',
    'search_run',
    'listing_shared',
    'report_made',
    'plot_saved',
    'paywall_shown',
  ]),
});
export type UsageEventName = z.infer<typeof usageEventSchema>['name'];
