/** The model's enum values, in words. */
export const terms = {
  status: {
    scheduled: 'Scheduled',
    in_progress: 'In progress',
    completed: 'Completed',
    cancelled: 'Cancelled',
    missed: 'Missed',
  },
  role: { admin: 'Admin', scheduler: 'Scheduler', technician: 'Technician' },
  unit: { ml: 'ml', l: 'l', g: 'g', kg: 'kg', unit: 'units' },
  payment: { unpaid: 'Unpaid', paid: 'Paid', waived: 'Waived' },
  customerType: { residential: 'Residential', commercial: 'Commercial' },
} as const;
