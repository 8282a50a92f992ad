import type { Pool } from 'pg';
import { type Change, CHANGE_CHANNEL } from './publishChange';

type ChangeListener = {
  onChange: (change: Change) => void;
  /** Changes are missed from here on. */
  onDisconnect: () => void;
};

export type ChangeSubscription = { stop(): void };

export async function listenForChanges(
  pool: Pool,
  { onChange, onDisconnect }: ChangeListener,
): Promise<ChangeSubscription> {
  const client = await pool.connect();
  try {
    await client.query(`listen ${CHANGE_CHANNEL}`);
  } catch (error) {
    client.release(true);
    throw error;
  }
  client.on('notification', ({ channel, payload }) => {
    if (channel === CHANGE_CHANNEL && payload) {
      onChange(JSON.parse(payload) as Change);
    }
  });
  client.once('end', onDisconnect);
  return {
    stop: () => {
      client.off('end', onDisconnect);
      client.release(true);
    },
  };
}
