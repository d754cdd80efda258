import { t } from '@lingui/core/macro';
import { SECOND_MS } from '@tama/functions/domain/time';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';

import FlexBox from '../../../components/ui/flex-box';
import IconBadge from '../../../components/ui/icon-badge';
import ListRow from '../../../components/ui/list-row';
import NoticeBanner from '../../../components/ui/notice-banner';
import SectionTitle from '../../../components/ui/section-title';
import StyledText from '../../../components/ui/styled-text';
import SurfaceCard from '../../../components/ui/surface-card';
import ThemedIcon from '../../../components/ui/themed-icon';
import { SPACE } from '../../../constants/design-tokens';
import { useRuntime } from '../../../hooks/use-runtime';
import { formatCountdown } from '../../../utils/format-dates';

function TrackRow({ track: { title, artist, durationSeconds, url } }) {
  const { device } = useRuntime();
  const [hasFailed, setHasFailed] = useState(false);
  const openTrack = async () => setHasFailed(!(await device.links.openUrl(url)));
  return (
    <FlexBox style={hasFailed && { paddingBottom: SPACE.md }}>
      <ListRow
        role="link"
        leading={<IconBadge icon={Play} tone="rose" />}
        title={title}
        subtitle={`${artist} · ${formatCountdown(durationSeconds * SECOND_MS)}`}
        trailing={<ThemedIcon icon={ExternalLink} color="textSecondary" size={18} />}
        onPress={openTrack}
      />
      {hasFailed && (
        <NoticeBanner tone="error">{t`No app on this phone opens this track.`}</NoticeBanner>
      )}
    </FlexBox>
  );
}

export default function TrackList({ tracks }) {
  return (
    <>
      <SectionTitle title={t`Tracks`} />
      <SurfaceCard isList>
        {tracks.map((track, index) => (
          <TrackRow key={index} track={track} />
        ))}
      </SurfaceCard>
      <StyledText variant="small" color="textSecondary">
        {t`Tracks play outside Tama and use your mobile data.`}
      </StyledText>
    </>
  );
}
