import { startHttpServer } from './support';

const KM_PER_NAUTICAL_MILE = 1.852;

/** Answers like Open-Meteo: km/h unless asked for knots, from 00:00 GMT, with one null speed. */
export async function startOpenMeteo(clock) {
  const fake = { behaviour: 'normal', queries: [] };
  const server = await startHttpServer((request, response) => {
    const query = Object.fromEntries(new URL(request.url, 'http://localhost').searchParams);
    fake.queries.push(query);
    if (fake.behaviour === 'hanging') return;
    if (fake.behaviour === 'rate-limited') {
      response
        .writeHead(429)
        .end(JSON.stringify({ error: true, reason: 'Hourly API request limit exceeded' }));
      return;
    }
    const unit = query.wind_speed_unit === 'kn' && fake.behaviour !== 'wrong-unit' ? 'kn' : 'km/h';
    const factor = unit === 'kn' ? 1 : KM_PER_NAUTICAL_MILE;
    const pastDays = Number(query.past_days ?? 0);
    const firstSecond = (Math.floor(clock.now().getTime() / 86_400_000) - pastDays) * 86_400;
    const time = Array.from(
      { length: 24 * (pastDays + Number(query.forecast_days ?? 7)) },
      (_, index) => firstSecond + index * 3600,
    );
    response.end(
      JSON.stringify({
        hourly_units: { wind_speed_10m: unit, wind_gusts_10m: unit },
        hourly: {
          time,
          wind_speed_10m: time.map((second) =>
            second % 86_400 === 4 * 3600 ? null : 19.4 * factor,
          ),
          wind_gusts_10m: time.map(() => 24.1 * factor),
          wind_direction_10m: time.map(() => 95),
        },
      }),
    );
  });
  return Object.assign(fake, server);
}
