import { buildProfile } from '../../../../dev/data/builders';
import { defineAppStory } from '../../../../dev/harness/defineAppStory';
import { flushMicrotasks } from '../../../../dev/harness/FakePhone';
import PasswordResetSheet from '../components/PasswordResetSheet';
import SignInView, { type SignInViewProps } from './SignInScreen.view';

export default { title: 'Auth/Sign-in' };

const scenario = { profile: buildProfile() };

const viewProps: SignInViewProps = {
  credentials: { email: scenario.profile.email, password: 'not-a-password' },
  errors: {},
  isSessionExpired: false,
  isSubmitting: false,
  onChange() {},
  onSubmit() {},
  onResetPassword() {},
};

export const Empty = defineAppStory({ scenario, isSignedOut: true });

export const MissingFields = defineAppStory({
  scenario,
  content: (
    <SignInView
      {...viewProps}
      credentials={{ email: '', password: '' }}
      errors={{ email: 'Enter your email.', password: 'Enter your password.' }}
    />
  ),
});

export const Submitting = defineAppStory({
  scenario,
  content: <SignInView {...viewProps} isSubmitting />,
});

export const WrongPassword = defineAppStory({
  scenario,
  content: <SignInView {...viewProps} errors={{ request: 'Wrong email or password' }} />,
});

export const SessionExpired = defineAppStory({
  scenario,
  async preparePhone(phone) {
    await phone.services.backend.signOut();
    await flushMicrotasks();
  },
});

export const PasswordReset = defineAppStory({
  scenario,
  isSignedOut: true,
  overlay: <PasswordResetSheet initialEmail={scenario.profile.email} onClose={() => {}} />,
});
