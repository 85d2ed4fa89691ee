import AppText from './AppText';
import Banner from './Banner';
import { useMessages } from '../hooks/useMessages';
import { STORAGE_MESSAGES } from '../locales/storageMessages';

/** A failure with a Retry button. `textProps` apply to `title` and the optional `description`. */
export default function RetryBanner({ title, description, onRetry, ...textProps }) {
  const { retry } = useMessages(STORAGE_MESSAGES);
  return (
    <Banner variant="danger" iconName="alert-circle-outline" actionLabel={retry} onAction={onRetry}>
      <AppText role="alert" variant="labelBold" color="danger" {...textProps}>
        {title}
      </AppText>
      {description && (
        <AppText variant="caption" {...textProps}>
          {description}
        </AppText>
      )}
    </Banner>
  );
}
