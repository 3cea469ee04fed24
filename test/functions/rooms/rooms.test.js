import { MAX_JOINED_ROOM_COUNT } from '../../../functions/common/limits.js';
import { fillRateLimit, readRequestCount } from '../../support/rateLimits.js';
import { createRoom } from '../../support/scenarios.js';
import { countOutcomes, expectRefusal, setUpServer } from '../../support/server.js';
import { createUser, createUsers } from '../../support/users.js';

const server = setUpServer();
let creator;
let member;
let room;

beforeEach(async () => {
  [creator, member] = await createUsers(server, 2);
  room = await createRoom(server, creator);
});

const joinRoom = (user, code = room.code) => server.callFunction('joinRoom', user, { code });
const callOnRoom = (name, user) => server.callFunction(name, user, { roomId: room.roomId });
const readRoom = () => server.readDocument(`rooms/${room.roomId}`);

describe('createRoom', () => {
  test('returns a code of six unambiguous characters', () => {
    expect(room.code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  });

  test('keeps the code out of the document that members read', async () => {
    expect(JSON.stringify(await readRoom())).not.toContain(room.code);
  });

  test.each([
    ['a 2-character name', { name: ' ab ' }],
    ['a 61-character name', { name: 'a'.repeat(61) }],
    ['a 301-character description', { description: 'a'.repeat(301) }],
  ])('refuses %s', async (_, fields) => {
    await expectRefusal(createRoom(server, creator, fields), 'invalid_request');
  });

  test('refuses a room past the hourly limit', async () => {
    await fillRateLimit(server, 'roomCreation', creator.id);

    await expectRefusal(createRoom(server, creator), 'rate_limited');
  });
});

describe('joinRoom', () => {
  test.each([
    [
      'lower case with a separator',
      (code) => ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase(),
    ],
    ['a pasted invite link', (code) => `https://functions.example/invite/${code}`],
  ])('accepts %s', async (_, formatCode) => {
    expect(await joinRoom(member, formatCode(room.code))).toEqual({ roomId: room.roomId });
  });

  test('counts a member who joins twice once', async () => {
    await joinRoom(member);
    await joinRoom(member);

    expect(await readRoom()).toMatchObject({ member_count: 2 });
  });

  test('counts 20 concurrent joins', async () => {
    const users = await Promise.all(Array.from({ length: 20 }, () => createUser(server)));

    await Promise.all(users.map((user) => joinRoom(user)));

    expect(await readRoom()).toMatchObject({ member_count: 21 });
  });

  test('checks 10 of 15 concurrent wrong codes', async () => {
    const guesses = Array.from({ length: 15 }, () => joinRoom(member, '000000'));

    expect(await countOutcomes(guesses)).toEqual({ room_not_found: 10, rate_limited: 5 });
  });

  test('does not count a correct code against the wrong-code limit', async () => {
    await joinRoom(member);

    expect(await readRequestCount(server, 'wrongRoomCode', member.id)).toBe(0);
  });

  test('refuses a user who is in the maximum number of rooms', async () => {
    const roomIds = Array.from({ length: MAX_JOINED_ROOM_COUNT }, (_, index) => `room${index}`);
    await server.updateDocument(`profiles/${member.id}`, { room_ids: roomIds });

    await expectRefusal(joinRoom(member), 'too_many_rooms');
  });
});

describe('leaveRoom', () => {
  test('counts a member who leaves twice once', async () => {
    await joinRoom(member);

    await callOnRoom('leaveRoom', member);
    await callOnRoom('leaveRoom', member);

    expect(await readRoom()).toMatchObject({ member_count: 1 });
  });

  test('transfers the room from the creator to the earliest member', async () => {
    await joinRoom(member);
    await joinRoom(await createUser(server));

    await callOnRoom('leaveRoom', creator);

    expect(await readRoom()).toMatchObject({ creator_id: member.id, archived: false });
  });

  test('archives the room when its last member leaves', async () => {
    await callOnRoom('leaveRoom', creator);

    expect(await readRoom()).toMatchObject({ creator_id: null, archived: true });
  });
});

describe.each(['archiveRoom', 'rotateRoomCode'])('%s', (name) => {
  test('invalidates the current code', async () => {
    await callOnRoom(name, creator);

    await expectRefusal(joinRoom(member), 'room_not_found');
  });

  test('refuses a member who is not the creator', async () => {
    await joinRoom(member);

    await expectRefusal(callOnRoom(name, member), 'not_room_creator');
  });
});

test('a rotated code admits new members', async () => {
  const { code } = await callOnRoom('rotateRoomCode', creator);

  expect(await joinRoom(member, code)).toEqual({ roomId: room.roomId });
});

test('an archived room gets no new code', async () => {
  await callOnRoom('archiveRoom', creator);

  await expectRefusal(callOnRoom('rotateRoomCode', creator), 'room_archived');
});
