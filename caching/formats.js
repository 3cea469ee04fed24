import { array, boolean, enums, nullable, number, record, string, type } from 'superstruct';

/** Raise this only together with a migration of the stored entries. docs/data.md has the policy. */
export const FORMAT_VERSION = 1;

const personFields = { userId: string(), displayName: string(), photoUrl: nullable(string()) };
const profileTextFields = {
  displayName: string(),
  promptAnswers: array(string()),
  longText: string(),
};

/** The shape of each entry that the app stores for an account, by entry name. */
export const ENTRY_FORMATS = {
  profile: nullable(
    type({ ...personFields, ...profileTextFields, findMe: boolean(), indexState: string() }),
  ),
  profileDraft: nullable(type(profileTextFields)),
  recentSearches: array(
    type({ searchId: string(), query: string(), roomId: nullable(string()), createdAt: number() }),
  ),
  lastResults: nullable(
    type({
      searchId: string(),
      isFallback: boolean(),
      results: array(
        type({
          ...personFields,
          firstPromptLine: string(),
          reason: string(),
          evidence: array(type({ label: string(), quote: string() })),
        }),
      ),
    }),
  ),
  inbox: nullable(
    array(
      type({
        conversationId: string(),
        person: nullable(type(personFields)),
        lastMessage: nullable(type({ isOwn: boolean(), preview: string() })),
        lastMessageAt: number(),
        isMessagingDisabled: boolean(),
      }),
    ),
  ),
  readTimes: record(string(), number()),
  outbox: array(
    type({
      clientId: string(),
      conversationId: string(),
      recipient: type(personFields),
      body: string(),
      createdAt: number(),
      state: enums(['pending', 'failed']),
      failure: nullable(type({ reason: string() })),
    }),
  ),
  messageDrafts: record(string(), string()),
  rooms: nullable(
    array(
      type({
        roomId: string(),
        name: string(),
        description: string(),
        memberCount: number(),
        isArchived: boolean(),
        isCreator: boolean(),
      }),
    ),
  ),
  notificationSettings: type({
    isEnabled: boolean(),
    hasRequestedPermission: boolean(),
    registeredToken: nullable(string()),
  }),
};
