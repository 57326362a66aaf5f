import { ErrorText, Figure, Section } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../redux/hooks';

export function LinkStatus() {
  const { traffic, error } = useAppSelector((state) => state.linkStatus);
  return (
    <Section title="Datagrams">
      <ErrorText message={error} />
      {traffic ? (
        <>
          <Figure label="Sent" value={String(traffic.sent)} />
          <Figure label="Received" value={String(traffic.received)} />
          <Figure label="Ignored" value={String(traffic.ignored)} />
          {traffic.lastIgnored !== null && (
            <Text variant="caption" tone="muted">
              Last ignored: {traffic.lastIgnored}.
            </Text>
          )}
        </>
      ) : (
        <Text tone="muted">
          {error
            ? 'Switch the link off and on to try again.'
            : 'The link opens with the Fly screen.'}
        </Text>
      )}
    </Section>
  );
}
