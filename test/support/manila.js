export const manilaDayOf = time => new Date(time).toLocaleDateString('en-CA', { timeZone: 'Asia/Manila' })
