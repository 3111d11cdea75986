export const legal = {
  privacy: {
    title: 'Privacy',
    summary: {
      title: 'No ads, analytics or tracking',
      message: 'Rakurs stores only what it needs to deliver your station’s photos to its drive.',
    },
    topics: {
      account: {
        title: 'Your account',
        text: 'We store your e-mail address, your role and your station’s details. The address receives sign-in codes and shows colleagues who made an inspection. To limit code guessing, we keep a hash of your IP address for up to two hours.',
      },
      photos: {
        title: 'Inspections and photos',
        text: 'We store each inspection’s plate, note, times and author. Photos, drafts included, pass through our server. Once the drive has confirmed all eight, we delete them and keep only thumbnails. The phone keeps its copies for 7 more days. In the app, only members of your station can see them.',
      },
      location: {
        title: 'Camera and location',
        text: 'The camera works only while you shoot. Your position is read when you set the station’s pin and when you start an inspection, never in the background. An inspection stores only your distance from the station; photos carry the station’s coordinates.',
      },
      cloud: {
        title: 'Cloud drive',
        text: 'Photos go to the Yandex Disk or Google Drive that the administrator links, under that provider’s terms. Rakurs can reach only its own files there. The access keys are stored encrypted, and never reach a phone.',
      },
      payments: {
        title: 'Payments',
        text: 'You pay in your bank’s app, so we never see your card or account. We store the plan, amount, date and receipt of each payment. The payment service gets the administrator’s e-mail address and the station’s name for the receipt.',
      },
      security: {
        title: 'Encryption',
        text: 'Data is encrypted on its way between the phone, our server and the drive.',
      },
      deletion: {
        title: 'Deleting your data',
        text: 'To withdraw your consent, request account deletion in Settings. An expert’s inspections stay with the station, without an author. An administrator’s request deletes the whole station, with its experts’ accounts. Access ends at once, and our server’s records are removed within 30 days. Files on the drive stay.',
      },
    },
  },
  licenses: {
    title: 'Third-party licences',
    mapData: 'Map data',
    mapCredit:
      'Town names and positions: GeoNames (geonames.org), selected and drawn as map tiles, under CC BY 4.0 (creativecommons.org/licenses/by/4.0). Base map: Natural Earth, public domain.',
    packages: 'Fonts and libraries',
  },
};
