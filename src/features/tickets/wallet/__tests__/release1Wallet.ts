// What release 1 stored for a 10-trip ticket with one synced trip, and a single ticket
// validated offline at FIXTURE_NOW. Never change these values.
export const release1Wallet = {
  userId: 'b162d63e-7c07-4993-a221-706608ea4fbb',
  singleTicketId: '1e43eb90-1f7a-412c-9a3a-ab2ce2ed25f4',
  keychainItem:
    '{"secretKey":"AgICAgICAgICAgICAgICAgICAgICAgICAgICAgICAgI","publicKey":"gTl3Dqh9F19Wo1Rmw0x-zMuNipG07jeiXfYPW4_Js5Q"}',
  /** The single ticket's code at FIXTURE_NOW. */
  ticketCode:
    'NGA2ABLX27$34ZT3:3YA8HMJZSL/US-Z4V500009T7-B7H%1S FG2C7TKR:C7U92+P9+H+II85UUNK 4V*PBKMP4WIPQE3/DTVD8K6JRB.7VS55LLAR%K0+Q8.DDF4M-VNRSN/CBZ1BND7N0A 1B-OXQ22%0J16P:DO63%06U$6UBK9U9VXAVB9FW7..Q5:8N*AH20VT8TEOVT8DFOQHU KSS55721C+QYNJ.H67QILJH.WN-.B1RU E4QKE-9GXFPET91FD.JM811PYAN46/1H$OD%ZLP%NTO3APJ R8Y$JEZFB0',
  databaseDump: `
CREATE TABLE activations (
    userId TEXT NOT NULL,
    ticketId TEXT NOT NULL,
    activationIndex INTEGER NOT NULL,
    activatedAtMs INTEGER NOT NULL,
    PRIMARY KEY (userId, ticketId, activationIndex)
  );
INSERT INTO "activations" VALUES('b162d63e-7c07-4993-a221-706608ea4fbb','3284112f-9ce2-4a30-9512-9ed606880411',0,1799650810000);
INSERT INTO "activations" VALUES('b162d63e-7c07-4993-a221-706608ea4fbb','1e43eb90-1f7a-412c-9a3a-ab2ce2ed25f4',0,1799651520000);
CREATE TABLE outbox (
    userId TEXT NOT NULL,
    ticketId TEXT NOT NULL,
    activationIndex INTEGER NOT NULL,
    PRIMARY KEY (userId, ticketId, activationIndex)
  );
INSERT INTO "outbox" VALUES('b162d63e-7c07-4993-a221-706608ea4fbb','1e43eb90-1f7a-412c-9a3a-ab2ce2ed25f4',0);
CREATE TABLE tickets (
    userId TEXT NOT NULL,
    id TEXT NOT NULL,
    productId TEXT NOT NULL,
    productName TEXT NOT NULL,
    productType TEXT NOT NULL,
    trips INTEGER NOT NULL,
    validityMin INTEGER NOT NULL,
    signature TEXT NOT NULL,
    devicePublicKey TEXT NOT NULL,
    PRIMARY KEY (userId, id)
  );
INSERT INTO "tickets" VALUES('b162d63e-7c07-4993-a221-706608ea4fbb','3284112f-9ce2-4a30-9512-9ed606880411','multi','10-trip ticket','multi',10,60,'UgFYxxW0MoQRL5ziSjCVEp7WBogEEQoAAAA8gTl3Dqh9F19Wo1Rmw0x-zMuNipG07jeiXfYPW4_Js5QFbXVsdGlT7sMcYnNo5HkzYWT8tApopVzZF03_V4N0eeRaGWt8CeUwrqvgd-1xNXmjgElNsRhpQwx8muqxXML7ZstUY8cG','gTl3Dqh9F19Wo1Rmw0x-zMuNipG07jeiXfYPW4_Js5Q');
INSERT INTO "tickets" VALUES('b162d63e-7c07-4993-a221-706608ea4fbb','1e43eb90-1f7a-412c-9a3a-ab2ce2ed25f4','single','Single ticket','single',1,60,'UgFYxxW0HkPrkB96QSyaOqss4u0l9AEAAAA8gTl3Dqh9F19Wo1Rmw0x-zMuNipG07jeiXfYPW4_Js5QGc2luZ2xlMwJb1facKIpS4KT91LJuPyJU_ILiUmaSDhtq6wQSDkfFGBSFBrAvtm6qGOEvnDYVoEFMgFUGST89DtU2RwlWDA','gTl3Dqh9F19Wo1Rmw0x-zMuNipG07jeiXfYPW4_Js5Q');
CREATE TABLE wallets (
    userId TEXT PRIMARY KEY,
    devicePublicKey TEXT NOT NULL,
    syncedAtMs INTEGER,
    transferBlockedUntil TEXT
  );
INSERT INTO "wallets" VALUES('b162d63e-7c07-4993-a221-706608ea4fbb','gTl3Dqh9F19Wo1Rmw0x-zMuNipG07jeiXfYPW4_Js5Q',1799651520000,NULL);
PRAGMA user_version = 1;
`,
};
