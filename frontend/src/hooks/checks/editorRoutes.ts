import type { Job } from '@shelfgrade/core/jobs';
import { getJobRoute } from '../../utils/getJobRoute';

export function getEditorRoute(productKey: string): string {
  return `/drafts/${productKey}`;
}

/** Returns the route that shows a listing check's progress and then opens it in the editor. */
export function getCheckEditorRoute(job: Job): string {
  return `${getJobRoute(job)}?next=editor`;
}
