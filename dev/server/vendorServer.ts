import cors from 'cors';
import express from 'express';
import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import type { Server } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { LOOPBACK_HOST, PORTS } from '../config';
import { SAMPLE_PHOTOS } from '../data/samplePhotos';
import { createPushRouter } from './pushRouter';

export const MEDIA_DIRECTORY = path.join(tmpdir(), 'dayround-media');

/** Encoding the key keeps every file directly inside MEDIA_DIRECTORY. */
export function getMediaFilePath(storageKey: string): string {
  return path.join(MEDIA_DIRECTORY, `media-${encodeURIComponent(storageKey)}`);
}

async function writeSamplePhotos(): Promise<void> {
  await mkdir(MEDIA_DIRECTORY, { recursive: true });
  for (const [storageKey, svg] of Object.entries(SAMPLE_PHOTOS)) {
    await sharp(Buffer.from(svg)).jpeg().toFile(getMediaFilePath(storageKey));
  }
}

/** The server side of the vendor fakes. */
export async function startVendorServer(): Promise<Server> {
  await writeSamplePhotos();

  const app = express().use(cors({ origin: /^http:\/\/(127\.0\.0\.1|localhost):\d+$/ }));
  app
    .route('/media/:key')
    .get((request, response) =>
      response.sendFile(getMediaFilePath(request.params.key), { maxAge: '1d' }),
    )
    .put(express.raw({ type: () => true, limit: '20mb' }), async (request, response) => {
      await writeFile(getMediaFilePath(request.params.key), request.body);
      response.sendStatus(204);
    })
    .delete(async (request, response) => {
      await rm(getMediaFilePath(request.params.key), { force: true });
      response.sendStatus(204);
    });
  app.use('/push', createPushRouter());

  const server = app.listen(PORTS.vendorServer, LOOPBACK_HOST);
  await once(server, 'listening');
  return server;
}
