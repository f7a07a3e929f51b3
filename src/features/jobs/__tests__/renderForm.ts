import { screen } from '@testing-library/react-native';
import { buildSingleJobScenario, storeDraft } from '../../../../dev/harness/jobFixtures';
import { advanceTime, renderApp } from '../../../../tests/support/renderApp';
import { GUARD_DURATION_MS } from '../../../components/ui';

export const { scenario, job } = buildSingleJobScenario();
export const routes = [{ name: 'CompleteJob', params: { jobId: job.id } }];

export async function renderForm(draft = null, options = {}) {
  const phone = await renderApp({
    scenario,
    routes,
    preparePhone: startedPhone => draft && storeDraft(startedPhone, job, draft),
    ...options,
  });
  await advanceTime(GUARD_DURATION_MS);
  return phone;
}

export function getServerJob(phone) {
  return phone.server.documents.jobs.get(job.id);
}

export function getPhotoNames() {
  return screen.queryAllByLabelText(/^Photo \d/).map(photo => photo.props.accessibilityLabel);
}
