import type { Language } from '../model/language.js';

interface MailContent {
  heading: string;
  introduction: string;
  code?: string;
  advice: string;
  footer: string;
}

/** The text and HTML parts of a mail. `content` is not escaped, so it must hold no user input. */
export function renderMailParts(
  { heading, introduction, code, advice, footer }: MailContent,
  language: Language,
): { text: string; html: string } {
  const codeHtml = code
    ? `<p style="margin:20px 0;padding:16px;background:#EDF2FF;border-radius:12px;color:#1344FF;font-size:32px;line-height:40px;font-weight:700;letter-spacing:6px;text-align:center">${code}</p>`
    : '';

  return {
    text: [introduction, code, advice, footer].filter(Boolean).join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${heading}</title>
  </head>
  <body style="margin:0;padding:24px 16px;background:#F1F3F5;color:#1A1A1A;font:16px/24px -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
    <div style="max-width:440px;margin:0 auto;padding:28px 24px;background:#FFFFFF;border:1px solid #E5E7EB;border-radius:16px">
      <p style="margin:0 0 20px;color:#1344FF;font-size:18px;font-weight:700">Rivelac</p>
      <h1 style="margin:0 0 8px;font-size:22px;line-height:30px">${heading}</h1>
      <p style="margin:0 0 16px">${introduction}</p>
      ${codeHtml}
      <p style="margin:0 0 16px">${advice}</p>
      <p style="margin:0;color:#4B5563;font-size:13px;line-height:18px">${footer}</p>
    </div>
  </body>
</html>`,
  };
}
