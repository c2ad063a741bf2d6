import {requireSuccess, type ApiClient} from '../apiClient';
import {completeOnboarding, submitCheckout} from '../paymentPages';
import type {DemoGroup} from './demoGroup';

export async function seedFilmClub(
  club: DemoGroup,
  classroomId: string,
  member: ApiClient,
  recordist: ApiClient,
): Promise<void> {
  const {id: groupId, admin, addItem, addLoan, createResource, getDate} = club;
  await club.addMember(member);
  await club.addMember(recordist);
  await completeOnboarding(club);

  const cameras = await createResource('folders', {name: 'Cameras'});
  const lenses = await createResource('folders', {
    name: 'Lenses',
    parentId: cameras.id,
  });
  const studio = await createResource('folders', {name: 'Light and sound'});
  const van = await addItem({
    picture: 'van',
    name: 'Crew van',
    description: 'Three seats and a roof rack. Bring it back with a full tank.',
    hashtags: ['transport'],
    price: 3500,
    maxDays: 3,
    hourly: true,
    allowNonMembers: true,
    userReturn: false,
  });
  await addItem({
    picture: 'projector',
    name: 'Projector',
    description: 'Full HD, with an HDMI cable and a remote in the bag.',
    hashtags: ['screening'],
    hourly: true,
    groupIds: [groupId, classroomId],
  });
  const microphone = await addItem(
    {
      picture: 'microphone',
      name: 'Condenser microphone',
      description: 'Needs 48 V phantom power.',
      hashtags: ['sound'],
    },
    studio,
  );
  const light = await addItem(
    {
      picture: 'light',
      name: 'LED panel',
      description: 'Dimmable, 3200–5600 K, with a stand.',
      hashtags: ['lighting'],
      stock: 3,
    },
    studio,
  );
  const lens = await addItem(
    {picture: 'lens', name: '35 mm f/1.8 lens', hashtags: ['camera']},
    lenses,
  );
  await addItem(
    {
      picture: 'battery',
      name: 'Camera battery',
      description: 'About 90 minutes of recording each.',
      hashtags: ['camera', 'power'],
      stock: 12,
    },
    cameras,
  );
  const tripod = await addItem(
    {
      picture: 'tripod',
      name: 'Video tripod',
      description: 'Fluid head, up to 160 cm.',
      hashtags: ['camera', 'support'],
      stock: 2,
    },
    cameras,
  );
  const camera = await addItem(
    {
      picture: 'camera',
      name: 'Mirrorless camera',
      description: 'Records 4K. The case holds a charger and two memory cards.',
      hashtags: ['camera'],
      stock: 2,
      maxDays: 7,
      graceBefore: 1,
      graceAfter: 1,
      userReturn: false,
    },
    cameras,
  );

  const pastItems = [
    camera,
    tripod,
    camera,
    light,
    lens,
    camera,
    microphone,
    tripod,
  ];
  for (const [index, item] of [
    ...pastItems,
    ...pastItems,
    ...pastItems,
  ].entries()) {
    const startOffset = Math.round(Math.sqrt(index) * 56) - 290;
    await addLoan(index % 3 === 1 ? recordist : member, item, [
      startOffset,
      startOffset + 4,
      startOffset + (index % 7 === 6 ? 6 : 3),
    ]);
  }
  const overdueLoan = await addLoan(recordist, microphone, [-8, -2]);
  await addLoan(admin, light, [-2, 5]);
  await addLoan(member, tripod, [-1, 2]);

  const {checkoutUrl} = await requireSuccess(
    member.post('/reservations', {
      groupId,
      itemId: van.id,
      startDate: getDate(6),
      endDate: getDate(7),
    }),
  );
  await submitCheckout(checkoutUrl);
  await requireSuccess(
    member.post('/reservations', {
      groupId,
      itemId: camera.id,
      startDate: getDate(5),
      endDate: getDate(8),
    }),
  );
  await requireSuccess(
    member.post(`/items/${camera.id}/reviews`, {
      groupId,
      rating: 5,
      text: 'Clean picture even at dusk. Take two spare batteries.',
    }),
  );
  await requireSuccess(member.put(`/items/${camera.id}/like`));
  await requireSuccess(
    recordist.post(`/items/${camera.id}/comments`, {
      groupId,
      text: 'The microphone socket is under the left flap.',
    }),
  );
  await requireSuccess(
    recordist.post(`/reservations/${overdueLoan.id}/messages`, {
      text: 'Sorry, the voice-over ran late. I’ll bring it to the next meeting.',
    }),
  );
  await createResource('notices', {
    title: 'Kit room hours',
    body: 'Pick up and return on weekdays between 17:00 and 19:00.',
    pinned: true,
  });
}
