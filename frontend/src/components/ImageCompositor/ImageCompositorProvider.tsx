import {
  createContext,
  use,
  useCallback,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../platform';
import { useStyles } from '../../theme';
import { renderCompositionPage, type Composition } from './compositionPage';
import { createStyles } from './ImageCompositor.styles';

const COMPOSITION_TIMEOUT_MS = 20_000;

/** Resolves to the data URI of one JPEG. */
type ComposeImages = (composition: Composition) => Promise<string>;

interface CompositionJob {
  id: number;
  html: string;
  resolve: (dataUri: string) => void;
  reject: (error: Error) => void;
}

const ImageCompositorContext = createContext<ComposeImages | null>(null);

function CompositionView({ job }: { job: CompositionJob }): ReactElement {
  const { t } = useTranslation('pdf');
  const styles = useStyles(createStyles);
  const { WebView } = useServices();

  function handleMessage(message: string): void {
    if (message.startsWith('data:image/jpeg')) job.resolve(message);
    else job.reject(new Error(`Composing images failed: ${message}`));
  }

  return (
    <View aria-hidden style={styles.host}>
      <WebView
        html={job.html}
        accessibilityLabel={t('progressTitle')}
        onMessage={handleMessage}
        onError={job.reject}
      />
    </View>
  );
}

/** Flattens images in an invisible web view, since React Native has no canvas. */
export function ImageCompositorProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [jobs, setJobs] = useState<CompositionJob[]>([]);
  const jobCount = useRef(0);

  const composeImages = useCallback<ComposeImages>(async (composition) => {
    const id = jobCount.current++;
    const html = renderCompositionPage(composition);
    let timer: ReturnType<typeof setTimeout> | undefined;
    try {
      return await new Promise<string>((resolve, reject) => {
        timer = setTimeout(() => {
          reject(
            new Error(`Composing images exceeded ${COMPOSITION_TIMEOUT_MS} ms`),
          );
        }, COMPOSITION_TIMEOUT_MS);
        setJobs((current) => [...current, { id, html, resolve, reject }]);
      });
    } finally {
      clearTimeout(timer);
      setJobs((current) => current.filter((job) => job.id !== id));
    }
  }, []);

  return (
    <ImageCompositorContext value={composeImages}>
      {children}
      {jobs.map((job) => (
        <CompositionView key={job.id} job={job} />
      ))}
    </ImageCompositorContext>
  );
}

export function useComposeImages(): ComposeImages {
  const composeImages = use(ImageCompositorContext);
  if (!composeImages) {
    throw new Error('useComposeImages needs an ImageCompositorProvider.');
  }
  return composeImages;
}
