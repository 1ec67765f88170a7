import type { Notification } from 'expo-notifications';
import * as z from 'zod';

const visitData = z.object({ visitId: z.guid() });

const androidRequest = z
  .object({ content: z.object({ data: visitData }) })
  .transform(({ content }) => content.data.visitId);

/** On iOS `content.data` is filled only for Expo's push service, not for a direct APNs push. */
const iosRequest = z
  .object({ trigger: z.object({ payload: visitData }) })
  .transform(({ trigger }) => trigger.payload.visitId);

/** Returns undefined for a notification that is not about one visit, such as a digest. */
export const getVisitId = ({ request }: Notification) =>
  z.union([androidRequest, iosRequest]).safeParse(request).data;
