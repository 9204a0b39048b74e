import { useEffect, useState, type ReactElement } from 'react';
import type { Mail } from '../../inbox.ts';
import { Section } from './controls.tsx';
import { NeighboursButton } from './NeighboursButton.tsx';
import type { LaunchedPhone } from './PhoneFrame.tsx';

const TEST_LOGINS = ['first@example.com', 'second@example.com'];

/** Types into the app's field as a keyboard would, and presses Enter. */
function enter(page: Window, autocomplete: string, text: string): boolean {
  const field = page.document.querySelector<HTMLInputElement>(
    `input[autocomplete="${autocomplete}"]`,
  );
  if (!field?.checkVisibility()) {
    return false;
  }
  field.focus();
  field.select();
  page.document.execCommand('insertText', false, text);
  field.dispatchEvent(
    new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
  );
  return true;
}

function useNewestMail(): Mail | undefined {
  const [mail, setMail] = useState<Mail>();
  useEffect(() => {
    const mails = new EventSource('/dev/mails');
    mails.onmessage = ({ data }) => setMail(JSON.parse(data));
    return () => mails.close();
  }, []);
  return mail;
}

export function SignInControls({
  page,
  simulator,
}: LaunchedPhone): ReactElement {
  const mail = useNewestMail();
  const [advice, setAdvice] = useState('');

  const fill = (field: string, text: string, otherwise: string): void =>
    setAdvice(enter(page, field, text) ? '' : otherwise);

  return (
    <Section title="Test logins and inbox">
      <div className="buttons">
        {TEST_LOGINS.map(address => (
          <button
            key={address}
            onClick={() =>
              fill('email', address, 'Press Sign in on the phone first.')
            }
          >
            {address}
          </button>
        ))}
      </div>
      <div className="mail" aria-live="polite">
        {mail ? (
          <>
            <p>
              <strong>{mail.code}</strong>
              <small>to {mail.to}</small>
            </p>
            <button
              className="primary"
              onClick={() =>
                fill(
                  'one-time-code',
                  mail.code ?? '',
                  'The phone is not asking for a code.',
                )
              }
            >
              Fill in code
            </button>
          </>
        ) : (
          <small>
            No mail yet. Any address works, and its code arrives here.
          </small>
        )}
      </div>
      {advice && <small role="alert">{advice}</small>}
      <NeighboursButton simulator={simulator} />
    </Section>
  );
}
