import { createServer } from 'node:http';
import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { bindMessageClasses } from '../messageClasses.js';

function createEchoServer() {
  const app = express().get('/', (request, response) => {
    response.json(request.query);
  });
  return { app, server: createServer(bindMessageClasses(app), app) };
}

it("creates requests and responses that already have the app's prototypes", async () => {
  const { app, server } = createEchoServer();
  let prototypes;
  server.prependListener('request', (...messages) => {
    prototypes = messages.map(Object.getPrototypeOf);
  });

  await supertest(server).get('/');

  expect(prototypes[0]).toBe(app.request);
  expect(prototypes[1]).toBe(app.response);
});

it("keeps Express's request and response methods", async () => {
  const { server } = createEchoServer();

  const { body } = await supertest(server).get('/?lat=45.7');

  expect(body).toEqual({ lat: '45.7' });
});
