import { getLocalTime } from '@kitesurf/domain/local-time';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useReducer, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import * as z from 'zod';
import type { Schema } from '../../api/client';
import { useDevice } from '../../api/services';
import { DayChips } from '../../features/forecast/day-chips';
import { useForecast } from '../../features/forecast/forecast-source';
import { SHARE_IMAGE_SIZE, ShareCard } from '../../features/forecast/share-card';
import { useSpotPage } from '../../features/spots/open-spot';
import { Button } from '../../ui/button';
import { Placeholder, ScrollBody } from '../../ui/query-views';
import { Footer, Screen, Toolbar } from '../../ui/screen';
import { PAGE_MARGIN } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';
import { useNow } from '../../ui/use-now';
import { useRouteId } from '../route-id';

function SharePreview({ spot }: { spot: Schema<'Spot'> }): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const today = getLocalTime(useNow(), spot.timeZone).date;
  const [date, setDate] = useState(z.iso.date().catch(today).parse(useLocalSearchParams().date));
  const forecast = useForecast(spot);
  const screenSize = useWindowDimensions();
  const [isPhotoSettled, markPhotoSettled] = useReducer(() => true, spot.photoId === null);
  const cardRef = useRef<View>(null);
  const share = useMutation({
    mutationFn: () => sharing.shareView(cardRef, SHARE_IMAGE_SIZE),
    onError: showErrorToast,
  });
  return (
    <>
      <Toolbar>
        <DayChips today={today} value={date} onChange={setDate} />
      </Toolbar>
      <ScrollBody query={forecast}>
        {forecast.data ? (
          <View style={styles.frame}>
            <ShareCard
              spot={spot}
              series={forecast.data}
              date={date}
              width={Math.min(screenSize.width - 2 * PAGE_MARGIN, screenSize.height * 0.42)}
            />
            {/* The capture uses a clipped copy at full size, because scaling the preview up blurs it. */}
            <View aria-hidden style={styles.captureFrame}>
              <ShareCard
                ref={cardRef}
                spot={spot}
                series={forecast.data}
                date={date}
                width={SHARE_IMAGE_SIZE.width / screenSize.scale}
                onPhotoSettled={markPhotoSettled}
              />
            </View>
          </View>
        ) : (
          <Placeholder query={forecast} />
        )}
      </ScrollBody>
      <Footer>
        <Button
          grows
          icon="share"
          label={t('forecast.shareImage')}
          isDisabled={!forecast.data || !isPhotoSettled}
          isBusy={share.isPending}
          onPress={share.mutate}
        />
      </Footer>
    </>
  );
}

export function ShareForecastScreen(): ReactNode {
  const { t } = useTranslation();
  const { query, spot } = useSpotPage(useRouteId());
  return (
    <Screen title={t('forecast.share')}>
      {spot ? (
        <SharePreview spot={spot} />
      ) : (
        <Toolbar>
          <Placeholder query={query} />
        </Toolbar>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  captureFrame: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
