import type { Language } from '../model/language.js';

export interface MailRow {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

interface MailContent {
  heading: string;
  introduction: string;
  code?: string;
  tables?: MailRow[][];
  advice: string;
  footer: string;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderRowHtml({ label, value, isEmphasized }: MailRow): string {
  const labelStyle = isEmphasized
    ? 'font-weight:700'
    : 'color:#4B5563;font-weight:400';

  return `<tr style="vertical-align:top${isEmphasized ? ';font-size:18px;font-weight:700' : ''}">
          <th scope="row" style="padding:4px 12px 4px 0;text-align:left;${labelStyle}">${escapeHtml(label)}</th>
          <td style="padding:4px 0;text-align:right">${escapeHtml(value)}</td>
        </tr>`;
}

function renderTableHtml(rows: MailRow[]): string {
  return `<table style="width:100%;margin:0 0 12px;padding:12px 0 0;border-top:1px solid #E5E7EB;border-spacing:0;font-size:14px;line-height:20px">
        ${rows.map(renderRowHtml).join('')}
      </table>`;
}

function renderTableText(rows: MailRow[], language: Language): string {
  const separator = language === 'fr' ? '\u00A0: ' : ': ';
  return rows.map(({ label, value }) => label + separator + value).join('\n');
}

/** The text and HTML parts of a mail. All of `content` is plain text. */
export function renderMailParts(
  { heading, introduction, code, tables = [], advice, footer }: MailContent,
  language: Language,
): { text: string; html: string } {
  const codeHtml = code
    ? `<p style="margin:20px 0;padding:16px;background:#EDF2FF;border-radius:12px;color:#1344FF;font-size:32px;line-height:40px;font-weight:700;letter-spacing:6px;text-align:center">${escapeHtml(code)}</p>`
    : '';

  return {
    text: [
      introduction,
      code,
      ...tables.map(rows => renderTableText(rows, language)),
      advice,
      footer,
    ]
      .filter(Boolean)
      .join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(heading)}</title>
  </head>
  <body style="margin:0;padding:24px 16px;background:#F1F3F5;color:#1A1A1A;font:16px/24px -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
    <div style="max-width:440px;margin:0 auto;padding:28px 24px;background:#FFFFFF;border:1px solid #E5E7EB;border-radius:16px">
      <p style="margin:0 0 20px;color:#1344FF;font-size:18px;font-weight:700">Rivelac</p>
      <h1 style="margin:0 0 8px;font-size:22px;line-height:30px">${escapeHtml(heading)}</h1>
      <p style="margin:0 0 16px">${escapeHtml(introduction)}</p>
      ${codeHtml}${tables.map(renderTableHtml).join('')}
      <p style="margin:0 0 16px">${escapeHtml(advice)}</p>
      <p style="margin:0;color:#4B5563;font-size:13px;line-height:18px">${escapeHtml(footer)}</p>
    </div>
  </body>
</html>`,
  };
}
