/** Fails unless `dist/` holds an Android and an iOS bundle without development or test code. */
import { readdirSync, readFileSync } from 'node:fs';

const FORBIDDEN_SOURCE = /^\/?(dev|e2e|src\/testing)\//;

for (const platform of ['android', 'ios']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const sources: string[] = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(`${directory}/${name}`, 'utf8')).sources);
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
