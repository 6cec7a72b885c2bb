import nodemailer from "nodemailer";

const PATIENCE_MS = 10_000;

// A mail server's refusal often quotes the recipient, and errors are logged.
function withoutAddress({ code, responseCode = "no answer" }) {
  const message = `the mail was not accepted (${responseCode})`;
  throw Object.assign(new Error(message), { code });
}

/** Adds `app.sendMail({to, subject, text})`. Mail is plain text, so users' words stay words. */
export function addMail(app, output) {
  const { smtpUrl, mailFrom } = app.settings;
  if (!smtpUrl) {
    app.decorate("sendMail", async ({ to, subject, text }) => {
      output.write(
        `Mail to ${to}: ${subject}\n${text.replace(/^/gm, "  | ")}\n`,
      );
    });
    return;
  }
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: 2 * PATIENCE_MS,
  });
  app.decorate("sendMail", (mail) =>
    transport.sendMail({ from: mailFrom, ...mail }).catch(withoutAddress),
  );
}
