import { readdirSync } from 'node:fs';
import { getJobRoute } from './frontendModules';

/** Returns a route for every screen behind the sign-in, filled in from `createFullAccount`. */
export function listScreenRoutes({ jobs, ...ids }) {
  const analysisJob = jobs.find(({ kind }) => kind === 'reviewAnalysis');
  const parameters = { ...ids, lessonId: 'title' };
  const routes = readdirSync('frontend/app/(app)', { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !/_layout|\[jobId]/.test(path))
    .map((path) => `/${path.replace(/^\(tabs\)\//, '').replace(/(\/?index)?\.tsx$/, '')}`)
    .map((route) => route.replace(/\[(\w+)]/, (_match, name) => parameters[name]))
    .map((route) => (route === '/reviews/list' ? `${route}?jobId=${analysisJob.id}` : route));
  return [...routes, ...jobs.map(getJobRoute)];
}
