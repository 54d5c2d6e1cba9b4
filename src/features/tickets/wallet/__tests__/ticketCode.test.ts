import {
  buildTicket,
  deviceKeyFixture,
} from '../../../../../dev/fixtures/tickets';
import { createTicketCode } from '../ticketCode';

it('produces the test vector of docs/ticket-format.md', () => {
  const input = {
    signature: buildTicket().signature,
    activationIndex: 2,
    activatedAtMs: Date.parse('2027-01-11T07:04:00Z'),
    generatedAtMs: Date.parse('2027-01-11T07:12:40.750Z'),
  };

  expect(createTicketCode(input, deviceKeyFixture)).toBe(
    'NGAJS6W/1G:75WHQIBBX9ATJWUF.D3H1A+B10009T7-B7H%1S FG2C7TKR:C7U92+P9+H+II85UUNK 4V*PBKMP3WIV$D:VDRDD QNTRIR0VB/IWNIZFE*2WN4HPUDZ6KIKN7 AHPF4W0RWC EAP-1%EHZ2W-MJWHGX FM-B49L9:A-D0QJL%W7OUTHNS9RLX50APDZ1GAPDFDG2IOLZ9$$VLQJ9BT.6KZ$F0S706JH%M-/SX%AYK5M:QXXFZTH4M4SMC1Q6/.1WDN06CVWSAXQ2GWZ ESITE5F*8O7*BG$1D2F',
  );
});
