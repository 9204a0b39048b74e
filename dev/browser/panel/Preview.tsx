import { useState, type ReactElement } from 'react';
import { CueLog } from './CueLog.tsx';
import { PhoneControls } from './PhoneControls.tsx';
import { PhoneFrame, type LaunchedPhone } from './PhoneFrame.tsx';
import { SignInControls } from './SignInControls.tsx';
import { WalkerControls } from './WalkerControls.tsx';

export function Preview(): ReactElement {
  const [phone, setPhone] = useState<LaunchedPhone>();
  return (
    <main>
      <PhoneFrame onLaunch={setPhone} />
      <div className="panel">
        <header>
          <h1>Evenway preview</h1>
          <ol aria-label="Start here">
            <li>Press Sign in on the phone, then choose a test login.</li>
            <li>Fill in the mailed code, and pick a nickname.</li>
            <li>Open a trail and start the walk. The walker sets off.</li>
          </ol>
        </header>
        {phone && (
          <div className="columns">
            <div>
              <SignInControls {...phone} />
              <WalkerControls {...phone} />
            </div>
            <div>
              <PhoneControls {...phone} />
              <CueLog {...phone} />
            </div>
          </div>
        )}
      </div>
    </main>
  );
}
