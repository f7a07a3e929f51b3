import express, { type Response, type Router } from 'express';

/** Answers an idle poll before a phone's HTTP client gives up on it. */
const POLL_TIMEOUT_MS = 25_000;

/** POST /:token queues a message. GET /:token is a long poll for the queued messages. */
export function createPushRouter(): Router {
  const queueByToken = new Map<string, unknown[]>();
  const pollByToken = new Map<string, Response>();

  function answerPoll(token: string): void {
    const poll = pollByToken.get(token);
    if (poll) {
      poll.set('Cache-Control', 'no-store').json(queueByToken.get(token) ?? []);
      pollByToken.delete(token);
      queueByToken.delete(token);
    }
  }

  const router = express.Router();
  router
    .route('/:token')
    .post(express.json(), ({ params: { token }, body }, response) => {
      queueByToken.set(token, [...(queueByToken.get(token) ?? []), body]);
      answerPoll(token);
      response.sendStatus(204);
    })
    .get(({ params: { token } }, response) => {
      const timer = setTimeout(() => answerPoll(token), POLL_TIMEOUT_MS);
      response.on('close', () => {
        clearTimeout(timer);
        if (pollByToken.get(token) === response) {
          pollByToken.delete(token);
        }
      });
      pollByToken.set(token, response);
      if (queueByToken.has(token)) {
        answerPoll(token);
      }
    });
  return router;
}
