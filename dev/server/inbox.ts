import { Eta } from 'eta';
import type { RequestHandler } from 'express';
import type { MailCatcher } from './mailCatcher';

const INBOX_TEMPLATE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<title>Pawmanac dev inbox</title>
<body style="font-family: system-ui; max-width: 40rem; margin: 2rem auto; padding: 0 1rem">
<h1>Dev inbox</h1>
<% if (it.messages.length === 0) { %><p>No mail yet. Ask for a code in the app, then reload.</p><% } %>
<% for (const message of it.messages) { %>
  <h2><%= message.subject %></h2>
  <p>To: <%= message.to %></p>
  <p style="white-space: pre-wrap"><%= message.text %></p>
<% } %>`;

export function createInboxPage({ messages }: MailCatcher): RequestHandler {
  return (_request, response) => response.send(new Eta().renderString(INBOX_TEMPLATE, { messages }));
}
