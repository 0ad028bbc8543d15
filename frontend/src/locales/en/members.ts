export const members = {
  title: 'Members',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  you: '{{name}} (you)',
  readOnly: 'Only administrators can invite members and change roles.',
  offline:
    'Inviting and removing need a connection. Role changes are sent later.',
  changeRole: 'Change role',
  roleChanged: '{{name}} has a new role',
  empty: {
    title: 'Bring your team in',
    message:
      'Invite foresters, field workers and contractors. Each sees what their role allows.',
  },
  invitation: {
    create: 'Invite a member',
    hint: 'They get a code by e-mail, valid for {{dayCount}} days.',
    send: 'Send invitation',
    resend: 'Send again',
    sent: 'Invitation sent to {{email}}',
    count_one: '{{count}} open invitation',
    count_other: '{{count}} open invitations',
    validUntil: 'Valid until {{date}}',
    expired: 'Expired on {{date}}',
  },
  withdrawal: {
    action: 'Withdraw invitation',
    title: 'Withdraw the invitation?',
    message: 'The code sent to {{name}} stops working.',
    confirm: 'Withdraw',
    success: 'Invitation withdrawn',
  },
  removal: {
    action: 'Remove from company',
    title: 'Remove {{name}}?',
    message:
      'They lose access at once, and changes they have not sent yet are refused. What they recorded stays.',
    confirm: 'Remove',
    success: '{{name}} removed',
  },
  roles: {
    title: 'Roles',
    create: 'New role',
    builtin: 'Built in',
    custom: 'Your own roles',
    empty:
      'None yet. Create one, or duplicate a built-in role and adjust it: for a hunting tenant or a timber buyer, say.',
    descriptions: {
      administrator: 'Everything, members and settings too',
      forester: 'All objects, workflows and contracts',
      fieldWorker: 'Records in the field; no parcels or prices',
      contractor:
        'Like a field worker, but no hunting facilities or valuable timber',
      custom:
        'Reads {{readCount}} and edits {{updateCount}} of {{totalCount}} types',
    },
  },
  role: {
    title: 'Role',
    name: 'Name',
    namePlaceholder: 'For example, Hunting tenant',
    edit: 'Edit role',
    duplicate: 'Duplicate',
    basedOn: 'Based on {{name}}',
    saved: '{{name}} saved',
    delete: 'Delete role',
    deleteTitle: 'Delete {{name}}?',
    deleted: '{{name}} deleted',
    inUse_one: '{{count}} member has this role. Give them another one first.',
    inUse_other:
      '{{count}} members have this role. Give them another one first.',
    builtinHint: 'Built-in roles are fixed. Duplicate this one to adjust it.',
    administratorHint:
      'Administrators also manage members, roles, regions and settings. A duplicate of this role cannot.',
    missingTitle: 'This role no longer exists',
    missingMessage: 'It was deleted, or belongs to another company.',
  },
  permissions: {
    actions: { r: 'Read', c: 'Create', u: 'Edit', d: 'Delete' },
    groups: { areas: 'Areas', points: 'In the field', work: 'Work' },
    workflow: 'Workflow',
    contract: 'Contract and prices',
    note: 'Any permission includes reading. Photos follow their object, land uses and owners their parcel, and planting plans their stand. A role that edits workflows can add photos to whatever it reads. Archiving counts as editing. A role that edits workflows but cannot create them changes only status and notes.',
  },
};
