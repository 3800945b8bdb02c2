import { createRoot } from 'react-dom/client';
import mark from '../assets/mark.svg';
import { App } from '../src/app';
import { createSqliteVault } from '../src/shared/infrastructure/vault/sqliteVault';
import { behaveLikeAPhone } from './behaveLikeAPhone';
import { findSample, prepareSample } from './samples/prepareSample';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserExporter } from './standIns/browserExporter';
import { browserFiles } from './standIns/browserFiles';
import { browserInbox } from './standIns/browserInbox';
import { browserStorage } from './standIns/browserStorage';
import { callWorker } from './standIns/callWorker';

const root = createRoot(document.getElementById('phone')!);

async function start() {
  const sample = findSample(new URLSearchParams(location.search));
  // Each sample has storage of its own, so it never touches what someone typed.
  const area = sample ? `levelpeg-sample-${sample.name}` : 'levelpeg';

  // A phone has its fonts before the first screen, and needs no network later.
  const [isOurs] = await Promise.all([
    callWorker('claim', area),
    ...[...document.fonts].map(font => font.load()),
  ]);
  if (!isOurs) {
    root.render(
      <p>
        This preview is open in another tab, and only one can use its database.
        Close that tab, then reload this one.
      </p>,
    );
    return;
  }

  const vault = createSqliteVault(browserFiles, browserStorage(area));
  if (sample) {
    await prepareSample(vault, sample, done =>
      root.render(<p>{`Building the sample: ${Math.round(done * 100)}%`}</p>),
    );
  }
  root.render(
    <App
      services={{
        vault,
        exporter: browserExporter,
        inbox: browserInbox(),
        DatePicker: BrowserDatePicker,
      }}
    />,
  );
}

document.querySelector('link[rel=icon]')?.setAttribute('href', mark);
behaveLikeAPhone();
start().catch(error =>
  root.render(<p>{`The preview could not start. ${error}`}</p>),
);
